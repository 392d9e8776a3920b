import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';
import { exposeFontScaling } from './exposeFontScaling.mts';

const APP_SOURCE = /^(?!.*\/node_modules\/).*\.tsx?$/;
const WORKLET_LIBRARIES =
  /\/node_modules\/react-native-(reanimated|worklets|gesture-handler)\/.*\.js$/;

/** Babel is slow, so it skips files in which neither plugin can change anything. */
const RELEVANT_CODE =
  /['"]worklet['"]|from ['"]react-native-(reanimated|worklets|gesture-handler)|allowFontScaling|maxFontSizeMultiplier/;

/** Runs the Babel plugins that Vite's own transform has no equivalent for. */
export function createBabelPlugin(): Plugin {
  return {
    name: 'bide-babel',
    enforce: 'pre',
    transform: {
      filter: { id: [APP_SOURCE, WORKLET_LIBRARIES], code: RELEVANT_CODE },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          retainLines: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['typescript', 'jsx'],
          },
          plugins: [
            exposeFontScaling,
            [
              'react-native-worklets/plugin',
              { omitNativeOnlyData: true, disableSourceMaps: true },
            ],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}
