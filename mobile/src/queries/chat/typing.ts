import {
  TYPING_INTERVAL_MS,
  TYPING_TIMEOUT_MS,
} from '@homefolk/contract/rules/chat';
import { noop } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useIsSocketConnected, useSocket, useSocketEvent } from '..';

interface Typist {
  memberId: string;
  firstName: string;
}

/** Returns the member who typed last, while they type. Only an open channel receives typing events. */
export function useTypist(channelId: string, isOpen: boolean): Typist | null {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const [typist, setTypist] = useState<Typist | null>(null);

  useEffect(() => {
    if (!isOpen || !isConnected) {
      return;
    }
    socket.emit('channel:join', { channelId }, noop);
    return () => void socket.emit('channel:leave', { channelId });
  }, [socket, channelId, isOpen, isConnected]);

  useEffect(() => {
    if (!typist) {
      return;
    }
    const timer = setTimeout(() => setTypist(null), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [typist]);

  useSocketEvent('channel:typing', event => {
    if (event.channelId === channelId) {
      setTypist(event);
    }
  });
  useSocketEvent('message:new', message => {
    if (
      message.channelId === channelId &&
      message.senderId === typist?.memberId
    ) {
      setTypist(null);
    }
  });
  return typist;
}

/** Returns the function to call on each keystroke. It emits at most once per TYPING_INTERVAL_MS. */
export function useTypingReporter(channelId: string) {
  const socket = useSocket();
  const reportedAtRef = useRef(0);

  return function reportTyping() {
    if (Date.now() - reportedAtRef.current >= TYPING_INTERVAL_MS) {
      reportedAtRef.current = Date.now();
      socket.emit('channel:typing', { channelId });
    }
  };
}
