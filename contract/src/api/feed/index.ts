import { commentRoutes } from './comments';
import { meetupRoutes } from './meetups';
import { postRoutes } from './posts';
import { savedPostRoutes } from './savedPosts';

export * from './comments';
export * from './meetups';
export * from './posts';
export * from './postSchema';
export * from './savedPosts';

export const feedRoutes = {
  ...postRoutes,
  ...commentRoutes,
  ...meetupRoutes,
  ...savedPostRoutes,
};
