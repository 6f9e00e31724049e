import { configureModel } from '../support/configureModel';
import type { Scenario } from './types';

export const guideScenario: Scenario = {
  'Home: new install': async phone => {
    await configureModel(phone);
    await phone.completeFirstRun();
    await phone.getButton('Download around me').waitFor();
  },
  'Guides: download paused': async phone => {
    await phone.installPack('First aid');
    await phone.setState({ networkSpeed: 'slow' });
    await phone.tapButton('Download: Disasters');
    await phone.tapButton('Pause: Disasters');
    await phone.getButton('Resume: Disasters').waitFor();
  },
  PackDetail: async phone => {
    await phone.tapButton('Cancel: Disasters');
    await phone.setState({ networkSpeed: 'fast' });
    await phone.tapButton('First aid, Installed');
  },
  DeletePackButton: phone => phone.tapButton('Delete pack'),
  GuideDetail: async phone => {
    await phone.tapButton('Cancel');
    await phone.tapButton('CPR for an adult');
    await phone.getButton('cpr.heart.org').waitFor();
  },
  'Guides: search results': async phone => {
    await phone.goBack();
    await phone.goBack();
    await phone.fillField('Search guides', 'burn');
    await phone.getText('In packs you have not installed').waitFor();
  },
  'Assistant: answer': async phone => {
    await phone.askQuestion('my baby is choking');
    await phone.getButton(/^Source: /).waitFor();
  },
  'Assistant: listening': async phone => {
    await phone.setState({ spokenText: '' });
    await phone.tapButton('Ask by voice');
    await phone.getButton('Cancel listening').waitFor();
  },
  ClearChatButton: phone => phone.tapButton('Clear chat'),
  LanguageModels: async phone => {
    await phone.tapButton('Delete all messages');
    await phone.tapButton(/^Get the offline model/);
  },
  ModelCard: async phone => {
    await phone.tapButton('Download: Short answers');
    await phone.tapButton('Delete: Short answers');
  },
  StorageUse: async phone => {
    await phone.tapButton('Cancel');
    await phone.goBack();
    await phone.openTab('Settings');
    await phone.tapButton(/^Storage use/);
  },
  About: async phone => {
    await phone.goBack();
    await phone.tapButton(/^About/);
  },
  Credits: phone => phone.tapButton(/^Credits/),
  WipeDialog: async phone => {
    await phone.goBack();
    await phone.goBack();
    await phone.tapButton('Wipe all data');
  },
};
