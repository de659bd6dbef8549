import { EventEmitter } from 'node:events';

import { act } from '@testing-library/react-native';

import { host } from '../host';

/** An in-process socket with the server's event names, for a test that scripts the server's side itself. */
export class EmitterSocket {
  connected = false;
  active = false;
  /** What the app has sent, as `[event, payload]`. */
  sent = [];
  #toApp = new EventEmitter();
  #answers = new Map();

  /** Plays an event of the server's. Call it inside `act`, to play several at once. */
  play = (event, ...args) => void this.#toApp.emit(event, ...args);
  receive = (event, ...args) => act(async () => this.play(event, ...args));
  /** Sets how the server acknowledges an event. Without an answer, the app's wait times out. */
  answer = (event, reply) => void this.#answers.set(event, reply);

  on = (event, listener) => this.#toApp.on(event, listener) && this;
  off = (event, listener) => this.#toApp.off(event, listener) && this;
  timeout = () => this;
  emit = (event, payload) => this.sent.push([event, payload]) && this;

  emitWithAck = async (event, payload) => {
    this.emit(event, payload);
    if (!this.connected || !this.#answers.has(event)) throw new Error('operation has timed out');
    return this.#answers.get(event)(payload);
  };

  connect = () => {
    this.active = true;
    setTimeout(() => {
      this.connected = true;
      this.#toApp.emit('connect');
    });
    return this;
  };

  disconnect = () => {
    this.active = this.connected = false;
    this.#toApp.emit('disconnect', 'io client disconnect');
    return this;
  };
}

let standIn: EmitterSocket | undefined;

/** Until it is called with nothing, the app gets this socket in place of a real one. */
export function replaceSocket(socket?: EmitterSocket) {
  standIn = socket;
}

export const socketModule = {
  io: (url, options) => {
    if (!standIn) return host.io(url, options);
    return options?.autoConnect === false ? standIn : standIn.connect();
  },
};
