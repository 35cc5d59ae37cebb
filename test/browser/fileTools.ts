import { execFileSync } from 'node:child_process'

/** Returns the standard output. Throws on a nonzero exit status. */
export function runCommand(command: string, args: string[], cwd?: string) {
    return execFileSync(command, args, {
        cwd,
        encoding: 'utf8',
        env: { ...process.env, LC_ALL: 'C.UTF-8' },
    })
}

/** The text of each page, in content order. */
export function readPdfPages(path: string) {
    return runCommand('pdftotext', ['-raw', path, '-']).split('\f').slice(0, -1)
}

export function listPdfImages(path: string) {
    const lines = runCommand('pdfimages', ['-list', path]).trim().split('\n')
    return lines.slice(2).map((line) => {
        const columns = line.trim().split(/ +/)
        return {
            longSide: Math.max(Number(columns[3]), Number(columns[4])),
            encoding: columns[8],
        }
    })
}
