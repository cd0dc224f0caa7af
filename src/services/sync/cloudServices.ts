import {BUILT_IN_SERVER} from '../api/builtInServer';
import type {CoreServices} from '../core';
import {keychain} from '../device/keychain';
import {createCloud} from './createCloud';

export const createCloudServices = (core: CoreServices) =>
  createCloud(core, {keychain, builtInServer: BUILT_IN_SERVER});
