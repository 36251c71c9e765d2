// One simulated phone: the app's real session, store and sync, on a network that the history controls.
import { createHash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { StoreError } from '@/services/records/StoreError';
import { nodeCrypto } from '@/test/phone/nodeCrypto';
import { createTestPhone } from '@/test/phone/testPhone';

import { email, type Backend } from './backend';
import type { Network } from './network';
import type { Fate } from './steps';

const mostRequestsInARow = 500;

/** Mutation ids break ties, so a history repeats exactly only if they do. */
function repeatableUuids(name: string) {
  let count = 0;
  return () =>
    createHash('md5')
      .update(`${name} ${count++}`)
      .digest('hex')
      .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
}

/** False if the phone said that it could not store something. Any other failure is a fault. */
export const succeeds = (action: Promise<unknown>) =>
  action.then(
    () => true,
    (error) => (error instanceof StoreError && error.code !== 'invalid' ? false : Promise.reject(error)),
  );

export function createDevice(name: string, backend: Backend, network: Network) {
  const link = network.connect();
  const crypto = { ...nodeCrypto, uuid: repeatableUuids(name) };
  const phone = createTestPhone({ apiUrl: '', fetch: link.fetch, crypto });
  const setClock = (aheadMs: number) => (phone.time.now = () => new Date(backend.time.now + aheadMs));
  setClock(0);

  /** Lets the app run until it is idle or waiting for the network. */
  async function rest() {
    do await setImmediate();
    while (phone.state.sync?.state.getState().syncing && !link.isBusy());
  }

  async function withGoodNetwork<Result>(action: Promise<Result>) {
    action.catch(() => undefined);
    await rest();
    for (let requests = 0; link.isBusy(); requests++) {
      if (requests > mostRequestsInARow) throw new Error(`Phone ${name} never stops syncing`);
      await link.carry('arrives');
      await rest();
    }
    return action;
  }

  async function relaunch() {
    phone.kill();
    link.abandon();
    await phone.launch();
  }

  async function signIn() {
    await withGoodNetwork(phone.session.requestCode(email));
    await succeeds(withGoodNetwork(phone.session.verifyCode(email, backend.lastCode())));
  }

  /** Does what its owner would before using it: starts the app again, and signs in if it asks. */
  async function ready({ entersCode = false } = {}) {
    await rest();
    while (!phone.isAlive || phone.state.status !== 'signedIn' || (entersCode && phone.state.needsCode)) {
      if (!phone.isAlive || phone.state.status === 'starting') await relaunch();
      else if (phone.state.status === 'unreadable') throw new Error(`Phone ${name} can't read its store`);
      else await signIn().catch((error) => (phone.isAlive ? Promise.reject(error) : undefined));
      await rest();
    }
  }

  /** Says whether the server now has everything that this phone does. */
  async function sync(): Promise<boolean> {
    await withGoodNetwork(phone.sync.now());
    if (phone.state.needsCode) await ready({ entersCode: true });
    const { syncing, problem } = phone.sync.state.getState();
    const { pending, refused } = phone.store.state.getState();
    return phone.isAlive && !syncing && !problem && pending + refused === 0;
  }

  async function carry(fate: Fate) {
    if (!link.isBusy()) phone.comeOnline();
    await rest();
    await link.carry(fate);
  }

  function stop() {
    phone.kill();
    link.abandon();
  }

  return { name, phone, setClock, ready, relaunch, sync, carry, stop };
}

export type Device = ReturnType<typeof createDevice>;
