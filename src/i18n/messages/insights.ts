import {defineMessages} from '../defineMessages';
import {paywall} from './paywall';
import {time} from './time';
import {report} from './report';

export const insights = defineMessages(
  {insights: report.en, time: time.en, paywall: paywall.en},
  {insights: report.de, time: time.de, paywall: paywall.de},
);
