import { EditPostScreen } from '../../screens/feed/EditPostScreen';
import { EditUnsentPostScreen } from '../../screens/feed/EditUnsentPostScreen';
import { FeedScreen } from '../../screens/feed/FeedScreen';
import { MeetupGuestsScreen } from '../../screens/feed/MeetupGuestsScreen';
import { MeetupsScreen } from '../../screens/feed/MeetupsScreen';
import { PostComposerScreen } from '../../screens/feed/PostComposerScreen';
import { PostScreen } from '../../screens/feed/PostScreen';
import { SavedPostsScreen } from '../../screens/feed/SavedPostsScreen';
import {
  defineScreen,
  type AreaNavigation,
  type TabDefinition,
} from '../areaNavigation';

export const feedTab: TabDefinition = { component: FeedScreen };

export const feedNavigation: AreaNavigation = {
  screens: [
    defineScreen('Post', PostScreen, {
      hasTabBar: false,
      getId: ({ params }) => [params.postId, params.commentId].join(),
    }),
    defineScreen('PostComposer', PostComposerScreen, { hasTabBar: false }),
    defineScreen('EditPost', EditPostScreen, { hasTabBar: false }),
    defineScreen('EditUnsentPost', EditUnsentPostScreen, { hasTabBar: false }),
    defineScreen('Meetups', MeetupsScreen),
    defineScreen('MeetupGuests', MeetupGuestsScreen),
    defineScreen('SavedPosts', SavedPostsScreen),
  ],
};
