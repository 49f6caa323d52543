import { meetupRoutes } from '@homefolk/contract';
import { listGuests } from '../../services/feed/listGuests';
import { listMeetups } from '../../services/feed/listMeetups';
import {
  joinMeetup,
  leaveMeetup,
  setGuestStatus,
} from '../../services/feed/meetupAttendance';
import { cancelMeetup } from '../../services/feed/meetups';
import { defineResourceRouter } from '../resourceRouter';

export const meetupRouter = defineResourceRouter(meetupRoutes, {
  'GET /meetups': ({ context, viewer, query }) =>
    listMeetups(context, viewer.id, query),
  'PUT /posts/:id/going': ({ context, viewer, params }) =>
    joinMeetup(context, viewer.id, params.id),
  'DELETE /posts/:id/going': ({ context, viewer, params }) =>
    leaveMeetup(context, viewer.id, params.id),
  'GET /posts/:id/guests': ({ context, viewer, params, query }) =>
    listGuests(context, viewer.id, params.id, query),
  'PUT /posts/:id/guests/:userId': ({ context, viewer, params, body }) =>
    setGuestStatus(context, viewer.id, {
      postId: params.id,
      guestId: params.userId,
      status: body.status,
    }),
  'POST /posts/:id/cancel': ({ context, viewer, params }) =>
    cancelMeetup(context, viewer.id, params.id),
});
