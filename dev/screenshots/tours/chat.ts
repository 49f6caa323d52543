import type { Tour } from '../scene';

export const CHAT_TOURS: Tour[] = [
  {
    name: 'chat',
    login: 'amara',
    scenes: [
      { name: 'list', screen: 'Chats', open: app => app.openTab('Chats') },
      {
        name: 'conversation',
        screen: 'Conversation',
        open: app => app.pressText('Now you live here'),
      },
      { name: 'viewer', open: app => app.press('media:photo') },
      { name: 'menu', open: app => app.press('common:close', 'common:more') },
      {
        name: 'attachment-sheet',
        async open(app) {
          await app.closeSheet();
          await app.press('media:picker.title.mixed');
        },
      },
      {
        name: 'photo-sheet',
        async open(app) {
          await app.choosePhoto();
          await app.waitForMessage('chat:composer.preview');
        },
      },
      {
        name: 'offline',
        async open(app) {
          await app.closeSheet();
          await app.goOffline();
          await app.fillField('chat:composer.message', 'See you on Saturday!');
          await app.press('common:send');
        },
      },
      {
        name: 'unsent-menu',
        open: app =>
          app.pressInItem('See you on Saturday!', 'chat:message.options'),
      },
    ],
  },
  {
    name: 'group',
    login: 'amara',
    scenes: [
      {
        name: 'conversation',
        screen: 'Conversation',
        async open(app) {
          await app.openTab('Chats');
          await app.pressText('Naija in Manchester');
        },
      },
      {
        name: 'message-menu',
        open: app =>
          app.pressInItem("Is 10 o'clock good?", 'chat:message.options'),
      },
      { name: 'forward-sheet', open: app => app.press('chat:menu.forward') },
      {
        name: 'delete-sheet',
        async open(app) {
          await app.closeSheet();
          await app.pressInItem("Is 10 o'clock good?", 'chat:message.options');
          await app.press('chat:menu.delete');
        },
      },
      {
        name: 'reply',
        async open(app) {
          await app.closeSheet();
          await app.pressInItem('Perfect.', 'chat:message.options');
          await app.press('chat:menu.reply');
        },
      },
      {
        name: 'new-poll-sheet',
        open: app => app.press('chat:composer.cancelReply', 'chat:poll.create'),
      },
      {
        name: 'search',
        screen: 'MessageSearch',
        async open(app) {
          await app.closeSheet();
          await app.press('chat:search.title');
          await app.fillField('chat:search.title', 'picnic');
          await app.waitForText('Which day');
        },
      },
      { name: 'poll', open: app => app.pressText('Which day') },
      { name: 'voters-sheet', open: app => app.press('chat:poll.viewVotes') },
      {
        name: 'info',
        screen: 'GroupInfo',
        async open(app) {
          await app.closeSheet();
          await app.press('common:more', 'chat:conversation.groupInfo');
        },
      },
      {
        name: 'shared-media',
        screen: 'SharedMedia',
        open: app => app.press('groups:info.sharedMedia'),
      },
      {
        name: 'leave-sheet',
        open: app => app.press('common:back', 'groups:leave.action'),
      },
    ],
  },
  {
    name: 'poll-author',
    login: 'emeka',
    scenes: [
      {
        name: 'mute-sheet',
        async open(app) {
          await app.openTab('Chats');
          await app.longPressText('Naija in Manchester');
        },
      },
      {
        name: 'close-sheet',
        async open(app) {
          await app.closeSheet();
          await app.pressText('Naija in Manchester');
          await app.press('chat:search.title');
          await app.fillField('chat:search.title', 'picnic');
          await app.pressText('Which day');
          await app.pressInItem('Which day', 'chat:message.options');
          await app.press('chat:poll.close');
        },
      },
    ],
  },
  {
    name: 'new-group',
    login: 'amara',
    scenes: [
      {
        name: 'menu',
        async open(app) {
          await app.openTab('Chats');
          await app.press('chat:list.start');
        },
      },
      {
        name: 'members',
        screen: 'NewGroup',
        async open(app) {
          await app.press('chat:list.newGroup');
          await app.pressText('Aisha');
          await app.pressText('Emeka');
        },
      },
      {
        name: 'details',
        screen: 'NewGroupDetails',
        open: app => app.press('common:continue'),
      },
    ],
  },
  {
    name: 'group-admin',
    login: 'layla',
    scenes: [
      { name: 'chats', screen: 'Chats', open: app => app.openTab('Chats') },
      {
        name: 'conversation',
        screen: 'Conversation',
        open: app => app.pressText('سوريون في برلين'),
      },
      {
        name: 'info',
        screen: 'GroupInfo',
        open: app => app.press('common:more', 'chat:conversation.groupInfo'),
      },
      { name: 'edit-sheet', open: app => app.press('groups:info.edit') },
      {
        name: 'add-members',
        screen: 'AddGroupMembers',
        async open(app) {
          await app.closeSheet();
          await app.press('groups:members.add');
        },
      },
      {
        name: 'member-menu',
        async open(app) {
          await app.press('common:back');
          await app.pressText('سامي');
        },
      },
      {
        name: 'removal-sheet',
        open: app => app.press('groups:removal.action'),
      },
      {
        name: 'unavailable-members',
        async open(app) {
          await app.closeSheet();
          await app.scrollTo('end');
        },
      },
      {
        name: 'unavailable-members-sheet',
        open: app => app.press('groups:unavailableRemoval.action'),
      },
    ],
  },
  {
    name: 'group-invitation',
    login: 'sina',
    scenes: [
      {
        name: 'card',
        async open(app) {
          await app.openTab('Requests');
          await app.waitForMessage('groups:invitation.message');
        },
      },
    ],
  },
];
