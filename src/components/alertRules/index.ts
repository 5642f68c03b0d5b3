export {FailingAlertRules} from './FailingAlertRules';
export {MessageLog} from './MessageLog';
export {RuleEditor} from './RuleEditor';
export {RuleList} from './RuleList';
