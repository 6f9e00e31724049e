import { PhoneDriver } from '../support/PhoneDriver';
import { addPhone, cancelSos, holdSos } from '../support/sosActions';
import type { Scenario } from './types';

export const sosScenario: Scenario = {
  'NearbySos: empty': async phone => {
    await phone.completeFirstRun();
    await phone.setState({ isAirplaneMode: true });
    await phone.tapButton(/^Phones, /);
  },
  SosDetails: async phone => {
    await phone.goBack();
    await phone.tapButton('Add a type or note');
    await phone.screen.getByRole('radio', { name: 'Trapped' }).click();
    await phone.fillField('Note', 'Basement, two people');
  },
  FormExitGuard: phone => phone.goBack(),
  'IncomingSos: active': async phone => {
    await phone.tapButton('Keep editing');
    await phone.tapButton('Save for my SOS');
    await holdSos(await addPhone(phone.page, 'B'));
    await phone.getText('Someone needs help').waitFor();
  },
  'NearbySos: received': async phone => {
    await phone.goBack();
    await phone.tapButton(/^Phones, /);
  },
  'SosStatus: sending': async phone => {
    await phone.goBack();
    await holdSos(phone);
    await phone.getText('At least 1 phone has received it.').waitFor();
  },
  CancelSosButton: phone => phone.tapButton('I’m safe: Cancel SOS'),
  'Home: SOS sent and received': async phone => {
    await phone.tapButton('I still need help');
    await phone.goBack();
  },
  'Map: SOS pin': phone => phone.openTab('Map'),
  'WipeDialog: active SOS': async phone => {
    await phone.openTab('Settings');
    await phone.tapButton('Wipe all data');
  },
  'SosStatus: canceled': async phone => {
    await phone.tapButton('Cancel');
    await phone.tapButton(/^Sending SOS/);
    await cancelSos(phone);
    await phone.getText('SOS cancelled').waitFor();
  },
  'IncomingSos: safe': async phone => {
    await cancelSos(new PhoneDriver(phone.page, 'B'));
    await phone.tapButton('Done');
    await phone.tapButton('The sender is safe');
  },
  'Settings: low battery mode': async phone => {
    await phone.tapButton('Dismiss');
    await phone.screen
      .getByRole('switch', { name: 'Low battery mode' })
      .click();
    await phone.getText('The screen is dark').waitFor();
  },
};
