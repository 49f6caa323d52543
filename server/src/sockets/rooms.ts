export function getUserRoom(userId: string): string {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId: string): string {
  return `session:${sessionId}`;
}

export function getOpenChannelRoom(userId: string, channelId: string): string {
  return `open:${userId}:${channelId}`;
}
