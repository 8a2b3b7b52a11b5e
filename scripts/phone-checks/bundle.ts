import { checkReleaseBundles } from './checkReleaseBundles';

checkReleaseBundles();
