import { checkAutolinking } from './checkAutolinking';
import { checkKotlin } from './checkKotlin';
import { checkNitroAdapter } from './checkNitroAdapter';
import { checkReleaseBundles } from './checkReleaseBundles';

const CHECKS = [checkAutolinking, checkKotlin, checkNitroAdapter, checkReleaseBundles];

for (const runCheck of CHECKS) {
  try {
    runCheck();
    console.log(`PASS ${runCheck.name}`);
  } catch (error) {
    console.error(`FAIL ${runCheck.name}: ${String(error)}`);
    process.exitCode = 1;
  }
}
