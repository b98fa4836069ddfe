import { getBuildSettings, resolveSiteApiUrl } from '@/config/api';
import { createRandomUuid } from '@/domain/course/createRandomUuid';

import { createServerConnection } from '../createServerConnection';
import type { KeyValueStorage, Services } from '../services';
import BrowserDatePicker from './BrowserDatePicker';
import { clipboard } from './clipboard';
import { connectivity } from './connectivity';
import { createTokenStorage } from './createTokenStorage';
import { desktopInput } from './desktopInput';
import { enableIconTooltips } from './enableIconTooltips';
import { enableSpaceActivation } from './enableSpaceActivation';
import { files } from './files';
import { imageCapture } from './imageCapture';
import { keepScreenAwake } from './keepScreenAwake';
import { setPageLanguage } from './pageLanguage';

export function createBrowserServices(storage: KeyValueStorage): Services {
  enableIconTooltips();
  enableSpaceActivation();
  return {
    storage,
    tokenStorage: createTokenStorage(storage),
    server: createServerConnection(resolveSiteApiUrl(getBuildSettings(), window.location)),
    connectivity,
    imageCapture,
    files,
    clipboard,
    datePicker: { presentation: 'inline', Component: BrowserDatePicker },
    desktopInput,
    laysOutCoveredScreens: false,
    createId: createRandomUuid,
    getDeviceLocales: () => [...navigator.languages],
    setPageLanguage,
    playHaptic: () => undefined,
    keepScreenAwake,
  };
}
