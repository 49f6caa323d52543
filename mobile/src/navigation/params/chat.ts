export type ChatParams = {
  Conversation: { channelId: string; messageId?: string };
  MessageSearch: { channelId: string };
  SharedMedia: { channelId: string };
};
