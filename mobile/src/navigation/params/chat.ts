export type ChatParams = {
  Conversation: { channelId: string; messageId?: string };
  SharedMedia: { channelId: string };
};
