import { ICalCalendar } from 'ical-generator';

const nodeCrypto = crypto;

function replaceCrypto(value: object) {
  Object.defineProperty(globalThis, 'crypto', { value, configurable: true });
}

afterEach(() => replaceCrypto(nodeCrypto));

it('lets ical-generator create an event when `crypto` has only getRandomValues', () => {
  replaceCrypto({ getRandomValues: nodeCrypto.getRandomValues.bind(nodeCrypto) });
  jest.requireActual('./installCrypto');
  const event = new ICalCalendar().createEvent({ start: new Date() });
  expect(event.id()).toMatch(/^[\da-f-]{36}$/);
});
