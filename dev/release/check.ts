import { checkApiUrlGuard, checkBundle, exportReleaseBundles } from './bundles';
import { checkNativeConfig } from './nativeConfig';

checkApiUrlGuard();
console.log('ok: a release build without an https API address fails');

checkNativeConfig();
console.log('ok: the native config holds only the expected permissions');

for (const bundle of exportReleaseBundles()) {
  checkBundle(bundle);
  console.log(
    `ok: the ${bundle.platform} bundle is ${(bundle.bytecode.length / 1e6).toFixed(2)} MB and holds nothing from dev/`,
  );
}
