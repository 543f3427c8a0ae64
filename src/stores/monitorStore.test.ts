import { createFakeServices } from '@/dev/fakes/fakeServices';
import { receiveMessages } from '@/test/midiInput';

import { createMonitorStore } from './monitorStore';

function createMonitor() {
  const services = createFakeServices();
  const store = createMonitorStore(services.midiMonitor);
  return { services, ...store.getState(), listReceived: () => store.getState().received.messages };
}

it('lists the newest message first across polls', () => {
  const { services, pollMessages, listReceived } = createMonitor();

  receiveMessages(services, 'B0 01 00', 'B0 02 00');
  pollMessages();
  receiveMessages(services, 'B0 03 00');
  pollMessages();

  expect(listReceived()).toMatchObject([{ data1: 3 }, { data1: 2 }, { data1: 1 }]);
});

it('drops the oldest message beyond 500', () => {
  const { services, pollMessages, listReceived } = createMonitor();
  receiveMessages(services, ...Array(500).fill('B0 01 00'));
  pollMessages();

  receiveMessages(services, 'B0 01 00');
  pollMessages();

  expect(listReceived()).toHaveLength(500);
  expect(listReceived().at(-1).sequenceNumber).toBe(2);
});

it('also clears the messages that no poll has read', () => {
  const { services, pollMessages, clearMessages, listReceived } = createMonitor();
  receiveMessages(services, 'B0 01 00');

  clearMessages('received');
  receiveMessages(services, 'B0 02 00');
  pollMessages();

  expect(listReceived()).toMatchObject([{ data1: 2 }]);
});

it('clears one direction only', () => {
  const { services, pollMessages, clearMessages, listReceived } = createMonitor();
  receiveMessages(services, 'B0 01 00');
  pollMessages();

  clearMessages('sent');

  expect(listReceived()).toHaveLength(1);
});
