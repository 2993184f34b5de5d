export { rewriteSetupLink as redirectSystemPath } from '../src/features/setup/model/rewriteSetupLink';
