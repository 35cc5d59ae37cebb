interface PartitionLimits<Item> {
    readonly maxCount?: number
    readonly maxSize?: number
    readonly getSize?: (item: Item) => number
}

/** Splits `items` in order into the fewest partitions within the limits. An item above `maxSize` gets its own. */
export function partitionItems<Item>(
    items: readonly Item[],
    {
        maxCount = Infinity,
        maxSize = Infinity,
        getSize = () => 0,
    }: PartitionLimits<Item>,
): Item[][] {
    const partitions: Item[][] = []
    let partitionSize = 0
    for (const item of items) {
        const size = getSize(item)
        const partition = partitions.at(-1)
        if (
            partition &&
            partition.length < maxCount &&
            partitionSize + size <= maxSize
        ) {
            partition.push(item)
            partitionSize += size
        } else {
            partitions.push([item])
            partitionSize = size
        }
    }
    return partitions
}
