import { advanceToLastStep } from '../support/cardActions';
import type { Scenario } from './types';

const BLOCKED_PERMISSIONS = {
  location: 'blocked',
  backgroundLocation: 'blocked',
  bluetooth: 'blocked',
  notifications: 'blocked',
  microphone: 'blocked',
};

export const offlineScenario: Scenario = {
  'Tabs: welcome': async phone => {
    await phone.setState({
      isAirplaneMode: true,
      permissions: BLOCKED_PERMISSIONS,
    });
    await phone.getButton('Get started').waitFor();
  },
  CardList: phone => phone.tapButton('Emergency? Get the steps'),
  'Card: first step': phone => phone.tapButton('Adult CPR'),
  'Card: beat running': async phone => {
    await phone.tapButton('Start the beat');
    await phone.tapButton('Next step');
    await phone.tapButton('Next step');
  },
  'Card: long title': async phone => {
    await phone.tapButton('Stop the beat');
    await phone.goBack();
    await phone.tapButton('Choking baby');
    await advanceToLastStep(phone);
    await phone.tapButton('Choking baby CPR');
  },
  'Card: tourniquet time': async phone => {
    await phone.goBack();
    await phone.goBack();
    await phone.tapButton('Severe bleeding');
    await phone.tapButton('Tourniquet on: note the time');
    await phone.getButton('Clear the tourniquet time').waitFor();
  },
  TourniquetBar: phone => phone.tapButton('Clear the tourniquet time'),
  'Tabs: permission request': async phone => {
    await phone.tapButton('Clear it');
    await phone.goBack();
    await phone.goBack();
    await phone.tapButton('Get started');
  },
  'Tabs: crash report consent': async phone => {
    await phone.tapButton('Not now');
    await phone.tapButton('Not now');
    await phone.tapButton('Not now');
  },
  'Home: no permissions': async phone => {
    await phone.tapButton('Finish');
    await phone.getText('Nearest help').waitFor();
  },
  'Assistant: empty': phone => phone.openTab('Assistant'),
  'Assistant: no packs or microphone': async phone => {
    await phone.askQuestion('how to do CPR');
    await phone.getText('Install a knowledge pack first').waitFor();
    await phone.tapButton('Ask by voice');
    await phone.getText('The microphone is off').waitFor();
  },
  'Guides: offline': phone => phone.openTab('Guides'),
  'Map: no regions': phone => phone.openTab('Map'),
  'OfflineRegions: empty': phone => phone.tapButton('Offline regions'),
  'Alerts: offline': async phone => {
    await phone.goBack();
    await phone.openTab('Alerts');
  },
  'Settings: no permissions': phone => phone.openTab('Settings'),
  SosHoldButton: async phone => {
    await phone.openTab('Home');
    await phone.getButton('Send SOS').dispatchEvent('click');
  },
  'SosStatus: queued': async phone => {
    await phone.tapButton('Send SOS now');
    await phone.getButton('I’m safe').waitFor();
  },
  'Home: storage locked': async phone => {
    await phone.setState({ isKeystoreLocked: true });
    await phone.restartApp();
    await phone.getText('Your saved data did not open').waitFor();
  },
  'Guides: storage locked': phone => phone.openTab('Guides'),
};
