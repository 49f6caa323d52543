import fc from 'fast-check';
import {
  createApiError,
  createOutboxFixture,
  flushPromises,
} from './outboxFixture';

jest.useFakeTimers();

const QUEUE_KEYS = ['first', 'second', 'third'];

const commandArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constant('enqueue'),
      queueKey: fc.constantFrom(...QUEUE_KEYS),
      photoCount: fc.nat(2),
    }),
  },
  fc.record({ type: fc.constant('wait'), durationMs: fc.nat(3000) }),
  {
    weight: 3,
    arbitrary: fc.record({
      type: fc.constantFrom('pause', 'resume', 'restart'),
    }),
  },
);

const attemptArbitrary = fc.record({
  outcome: fc.constantFrom('acked', 'requestLost', 'ackLost'),
  latencyMs: fc.nat(2000),
});

test('each entry is delivered once and in order, through any losses, pauses and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(commandArbitrary, { maxLength: 30, size: 'max' }),
    fc.array(attemptArbitrary, { maxLength: 30, size: 'max' }),
    async (commands, attempts) => {
      const fixture = createOutboxFixture();
      const remainingAttempts = [...attempts];
      fixture.sendEntry.mockImplementation(async entry => {
        const { outcome = 'acked', latencyMs = 0 } =
          remainingAttempts.shift() ?? {};
        if (outcome !== 'requestLost') {
          await fixture.deliverEntry(entry);
        }
        await new Promise(resolve => setTimeout(resolve, latencyMs));
        if (outcome !== 'acked') {
          throw createApiError('network');
        }
      });

      let outbox = await fixture.startOutbox();
      const queuedEntries: { queueKey: string; text: string }[] = [];
      for (const [index, command] of commands.entries()) {
        if (command.type === 'enqueue') {
          const text = `text ${index}`;
          queuedEntries.push({ queueKey: command.queueKey, text });
          await outbox.enqueueText(text, command);
        } else if (command.type === 'wait') {
          await jest.advanceTimersByTimeAsync(command.durationMs);
        } else if (command.type === 'restart') {
          outbox.pause();
          await flushPromises();
          // A killed app receives none of the responses that are in flight.
          jest.clearAllTimers();
          outbox = await fixture.startOutbox();
        } else {
          outbox[command.type]();
        }
      }
      outbox.resume();
      await jest.runAllTimersAsync();

      for (const queueKey of QUEUE_KEYS) {
        expect(fixture.listDeliveredTexts(queueKey)).toEqual(
          queuedEntries
            .filter(entry => entry.queueKey === queueKey)
            .map(entry => entry.text),
        );
      }
      expect(fixture.device.storage.values.size).toBe(0);
      expect(fixture.device.files.persistedUris.size).toBe(0);
      expect(fixture.onError).not.toHaveBeenCalled();
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 60 });
});
