import { commentRouter } from './commentRouter';
import { meetupRouter } from './meetupRouter';
import { postRouter } from './postRouter';
import { savedPostRouter } from './savedPostRouter';

export const feedRouters = [
  postRouter,
  commentRouter,
  meetupRouter,
  savedPostRouter,
];
