import type { MapStyle } from '../../src/domain/mapImage'
import { downloadAsset } from '../assetFiles'
import dark from './dark.png'
import light from './light.png'
import satellite from './satellite.png'
import streets from './streets.png'

const MAP_ASSETS: Record<MapStyle, number> = { streets, light, dark, satellite }

export async function loadMapImage(mapStyle: MapStyle): Promise<Uint8Array> {
    const response = await fetch(await downloadAsset(MAP_ASSETS[mapStyle]))
    return new Uint8Array(await response.arrayBuffer())
}
