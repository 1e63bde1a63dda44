/** Every stored value is `{version, data}`. Versions start at 1. */
export interface StorageFormat<Data> {
  /** `upgrades[n]` converts version n + 1 to version n + 2. Released entries never change. */
  upgrades: ((data: unknown) => unknown)[];
  /** Throws unless `data` has the current version's shape. */
  parseData(data: unknown): Data;
}

export function encodeValue<Data>(
  format: StorageFormat<Data>,
  data: Data,
): string {
  return JSON.stringify({version: format.upgrades.length + 1, data});
}

/** Throws for corrupt text, and for a version from a later release. */
export function decodeValue<Data>(
  {upgrades, parseData}: StorageFormat<Data>,
  text: string,
): Data {
  const {version, data} = JSON.parse(text);
  if (
    !Number.isInteger(version) ||
    version < 1 ||
    version > upgrades.length + 1
  ) {
    throw new Error(`Unsupported storage format version ${version}`);
  }
  return parseData(
    upgrades
      .slice(version - 1)
      .reduce((value, upgradeData) => upgradeData(value), data),
  );
}
