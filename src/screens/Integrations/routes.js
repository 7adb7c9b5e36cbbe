import { ConnectCallback } from './connections/ConnectCallback';
import { ConnectTool } from './connections/ConnectTool';
import { ToolConnection } from './connections/ToolConnection';
import { dashboardOnly } from './dashboardOnly';
import { Integrations } from './Integrations';
import { PushDetail } from './pushes/PushDetail';
import { PushLog } from './pushes/PushLog';
import { EditPushRule, NewPushRule } from './rules/RuleScreens';

const route = (name, Screen, path, title) => ({
  name,
  component: dashboardOnly(Screen),
  path: `integrations${path}`,
  title: `integrations:${title}`,
  section: 'Integrations',
});

export default [
  route('Integrations', Integrations, '', 'title'),
  route('ConnectTool', ConnectTool, '/connect', 'connectTool'),
  route('ConnectCallback', ConnectCallback, '/callback', 'connectTool'),
  route('ToolConnection', ToolConnection, '/tools/:connectionId', 'connection.title'),
  route('NewPushRule', NewPushRule, '/rules/new', 'rules.new'),
  route('EditPushRule', EditPushRule, '/rules/:ruleId', 'rules.editTitle'),
  route('PushLog', PushLog, '/pushes', 'pushes.title'),
  route('PushDetail', PushDetail, '/pushes/:pushId', 'push.title'),
];
