import { Asset } from 'expo-asset'

/** Resolves with a URI that `fetch` and `FileSystem.copyExternalFile` can read. */
export async function downloadAsset(assetId: number): Promise<string> {
    const asset = await Asset.fromModule(assetId).downloadAsync()
    return asset.localUri ?? asset.uri
}
