// Plays one history, then mends every fault, lets the phones sync, and checks what they were promised.
import { deepStrictEqual } from 'node:assert';

import { storeSignIn } from '@/test/phone/storeSignIn';

import type { Backend } from './backend';
import { createDevice, succeeds, type Device } from './device';
import { createModel } from './model';
import { createNetwork } from './network';
import { createPerson, everythingShown } from './person';
import { phoneCount, subjects, type Step } from './steps';

async function settle(devices: Device[]) {
  for (const { phone } of devices) {
    Object.assign(phone.faults, { writesUntilFailure: Infinity, writesUntilKill: Infinity });
  }
  // Each sends what it has, then those before the last fetch what came after them.
  for (const device of [...devices, ...devices.slice(0, -1)]) {
    await device.ready();
    if (await device.sync()) continue;
    throw new Error(`Phone ${device.name} can't finish syncing`, {
      cause: device.phone.sync.state.getState(),
    });
  }
}

/** Read after a relaunch with no network, so that it comes from storage. */
async function shownOn({ name, phone, relaunch }: Device) {
  await relaunch();
  const atLaunch = phone.store.summary();
  await phone.store.whenWhole();
  deepStrictEqual(
    atLaunch ?? phone.store.summary(),
    phone.store.summary(),
    `Phone ${name} has a stale summary`,
  );
  return everythingShown(phone.store);
}

export async function playHistory(backend: Backend, steps: Step[]) {
  await backend.startAfresh();
  const network = createNetwork(backend);
  const model = createModel();
  // The extra phone first starts at the very end, and so shows what the server has.
  const devices = [...'ABCDEF'].slice(0, phoneCount + 1).map((name) => createDevice(name, backend, network));
  const people = devices.map((device) => createPerson(device, model));

  async function playOnPhone(step: Extract<Step, { phone: number }>) {
    const [device, person] = [devices[step.phone], people[step.phone]];
    switch (step.do) {
      case 'save':
      case 'remove':
      case 'openEditor':
      case 'readHistory':
        return person[step.do](subjects[step.subject]);
      case 'practise':
        return person.practise();
      case 'sync':
      case 'relaunch':
        return device[step.do]();
      case 'carry':
        return device.carry(step.fate);
      case 'setClock':
        return device.setClock(step.aheadMs);
      case 'failWrite':
        return (device.phone.faults.writesUntilFailure = step.after);
      case 'kill':
        return (device.phone.faults.writesUntilKill = step.after);
      case 'signOutAndIn':
        if (!(await device.sync())) return;
        // What is in no backup and on no phone is beyond any protocol.
        await backend.backUp();
        if (await succeeds(device.phone.session.signOut())) person.startAfresh();
    }
  }

  async function play(step: Step) {
    backend.time.now += step.do === 'wait' ? step.ms : 1000;
    if (step.do === 'deliverStray') await network.deliverStray(step.which);
    if (step.do === 'backUp') await backend.backUp();
    if (step.do === 'restore') await backend.restore(step.predatesAccount);
    if ('phone' in step) {
      await devices[step.phone].ready();
      await playOnPhone(step);
      await devices[step.phone].ready();
    }
  }

  try {
    for (const [index, { user, ...tokens }] of backend.signIns.entries()) {
      await storeSignIn(devices[index].phone.services, { ...user, timezone: 'UTC' }, tokens);
    }
    for (const step of steps) await play(step);
    await settle(devices);
    const shown = await Promise.all(devices.map(shownOn));
    for (const texts of shown) model.check(texts.flat());
    for (const texts of shown) deepStrictEqual(texts, shown[0], `Phones differ: ${JSON.stringify(shown)}`);
  } finally {
    for (const device of devices) device.stop();
  }
}
