/** Timestamps depend on the moment of the save, and a song moves `activeSlot` without an edit. */
const UNMODELED_FIELDS = ['createdAt', 'updatedAt', 'activeSlot'];

/** `document` is an object, the text of a corrupt document, or `null` for an absent one. */
function serializeDocument(document) {
  if (document === null || typeof document === 'string') return document;
  const fields = Object.keys(document).filter((field) => !UNMODELED_FIELDS.includes(field));
  return JSON.stringify(fields.sort().map((field) => [field, document[field]]));
}

function parseDocument(json) {
  try {
    return JSON.parse(json);
  } catch {
    return json;
  }
}

/**
 * What storage is allowed to hold. Each key has a list of versions: the stored one first, then each
 * one that the user has produced since. A write may skip versions, but never store an older one.
 */
export class DocumentModel {
  versionsByKey = new Map();

  constructor(storedValues) {
    for (const [key, json] of storedValues) this.versionsByKey.set(key, [parseDocument(json)]);
  }

  listVersions(key) {
    return this.versionsByKey.get(key) ?? [null];
  }

  getLatestVersion(key) {
    return this.listVersions(key).at(-1);
  }

  isLatestVersion(key, document) {
    return serializeDocument(document) === serializeDocument(this.getLatestVersion(key));
  }

  /** Returns, without `keyPrefix`, the keys whose latest version exists. */
  listIds(keyPrefix) {
    return [...this.versionsByKey.keys()]
      .filter((key) => key.startsWith(keyPrefix) && this.getLatestVersion(key) !== null)
      .map((key) => key.slice(keyPrefix.length))
      .sort();
  }

  listUnsavedKeys() {
    return [...this.versionsByKey]
      .filter(([key, [storedVersion]]) => !this.isLatestVersion(key, storedVersion))
      .map(([key]) => key);
  }

  addVersion(key, document) {
    this.versionsByKey.set(key, [...this.listVersions(key), document]);
  }

  /** Throws unless `json` is the stored version of `key` or a later one. */
  commitWrite(key, json) {
    const versions = this.listVersions(key);
    const writtenText = serializeDocument(parseDocument(json));
    const versionIndex = versions.findIndex(
      (version) => serializeDocument(version) === writtenText,
    );
    if (versionIndex === -1) throw new Error(`key ${key} received a stale or unknown version`);
    this.versionsByKey.set(key, versions.slice(versionIndex));
  }
}
