export async function fetchBlob(uri: string): Promise<Blob> {
    const response = await fetch(uri)
    if (!response.ok) {
        throw new Error(`GET ${uri} returned status ${response.status}`)
    }
    return response.blob()
}

export function readDataUri(blob: Blob): Promise<string> {
    return new Promise((resolve, reject) => {
        const reader = new FileReader()
        reader.onloadend = () => {
            if (typeof reader.result === 'string') {
                resolve(reader.result)
            } else {
                reject(new Error('FileReader failed', { cause: reader.error }))
            }
        }
        reader.readAsDataURL(blob)
    })
}

export function downloadFile(uri: string, fileName: string): void {
    const anchor = document.createElement('a')
    anchor.href = uri
    anchor.download = fileName
    anchor.click()
}

export function getBaseName(path: string): string {
    return path.slice(path.lastIndexOf('/') + 1)
}
