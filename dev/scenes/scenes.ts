import { Asset } from 'expo-asset'
import bridge from './bridge.jpg'
import construction from './construction.jpg'
import mast from './mast.jpg'
import pylon from './pylon.jpg'
import roadworks from './roadworks.jpg'
import solar from './solar.jpg'
import valve from './valve.jpg'

const PORTRAIT_SIZE = { width: 1200, height: 1600 }
const LANDSCAPE_SIZE = { width: 1600, height: 1200 }

export const SCENES = {
    valve: { assetId: valve, ...PORTRAIT_SIZE },
    pylon: { assetId: pylon, ...PORTRAIT_SIZE },
    roadworks: { assetId: roadworks, ...PORTRAIT_SIZE },
    bridge: { assetId: bridge, ...LANDSCAPE_SIZE },
    construction: { assetId: construction, ...LANDSCAPE_SIZE },
    solar: { assetId: solar, ...LANDSCAPE_SIZE },
    mast: { assetId: mast, ...LANDSCAPE_SIZE },
}

export type SceneId = keyof typeof SCENES

export function getSceneUri(sceneId: SceneId): string {
    return Asset.fromModule(SCENES[sceneId].assetId).uri
}
