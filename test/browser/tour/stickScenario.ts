import {
  saveProfile,
  setStickDistance,
  tapStick,
} from '../support/stickActions';
import type { Scenario } from './types';

export const stickScenario: Scenario = {
  MedicalCard: async phone => {
    await phone.completeFirstRun();
    await saveProfile(phone);
    await phone.openTab('Home');
    await phone.tapButton(/^Medical card/);
  },
  MedicalProfile: phone => phone.tapButton('Edit profile'),
  'Stick: scanning': async phone => {
    await phone.goBack();
    await phone.goBack();
    await phone.page.getByRole('button', { name: 'Add stick' }).click();
    await phone.tapButton('Stick, Add, Not paired');
    await phone.getButton(/, Pair$/).waitFor();
  },
  'Stick: pairing': phone => phone.tapButton(/, Pair$/),
  'Stick: paired': async phone => {
    await tapStick(phone.page, 'Pair');
    await phone.getText('Connected', { exact: true }).waitFor();
  },
  RenameStick: phone => phone.tapButton('Rename stick'),
  'Home: stick disconnected': async phone => {
    await phone.goBack();
    await phone.goBack();
    await setStickDistance(phone.page, 'Out of range');
    await phone.getButton(/^Stick disconnected/).waitFor();
  },
  UnpairRow: async phone => {
    await phone.tapButton(/^Stick disconnected/);
    await phone.tapButton('Unpair stick');
  },
  StickScreen: async phone => {
    await phone.tapButton('Unpair anyway');
    await phone.getText('Unpaired, but not erased').waitFor();
  },
  'Home: crashed': async phone => {
    await phone.tapButton('Close');
    await phone.goBack();
    await phone.page.getByLabel('Crash the Home screen').check();
    await phone.getText('This screen stopped working').waitFor();
  },
};
