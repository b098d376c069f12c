import { seedDemoCompany } from '../demo/seedDemoCompany';
import { runScript } from './runScript';

runScript(async () => {
  await seedDemoCompany();
  console.log('The demo company is reset.');
});
