import { decodeCall, encodeCall } from '../callEncoding';

export const STAND_IN_URL = process.env.EXPO_PUBLIC_STAND_IN_URL;

const KEY_VALUE_FUNCTIONS = ['getItem', 'setItem', 'removeItem'];
const CONNECTION_FUNCTIONS = ['execute', 'run', 'getAll', 'getFirst', 'isInTransaction', 'close'];
const STORAGE_FUNCTIONS = ['listVolumes', 'listDirectory', 'getFileInfo', 'readBytes'];
const APP_FILE_FUNCTIONS = [
  'writeBytes',
  'readBytes',
  'copyFromStorage',
  'exists',
  'remove',
  'getSizeBytes',
  'getFreeBytes',
  'computeSha256',
];

const encodePath = (filePath) => filePath.split('/').map(encodeURIComponent).join('/');

/** Adapters whose work the stand-in server does, in its installation `sessionId`. */
export const createServerAdapters = (sessionId) => {
  const sessionUrl = `${STAND_IN_URL}/sessions/${sessionId}`;

  const callServer = async (objectName, functionName, parameters) => {
    const response = await fetch(`${sessionUrl}/calls/${objectName}/${functionName}`, {
      method: 'POST',
      headers: { 'Content-Type': 'text/plain' },
      // JSON would turn a trailing undefined into null, which defeats a default parameter.
      body: encodeCall(parameters.filter((parameter) => parameter !== undefined)),
    });
    const { result, errorMessage } = decodeCall(await response.text());
    if (errorMessage !== undefined) {
      throw new Error(errorMessage);
    }
    return result;
  };

  const createProxy = (objectName, functionNames) =>
    Object.fromEntries(
      functionNames.map((name) => [
        name,
        (...parameters) => callServer(objectName, name, parameters),
      ]),
    );

  return {
    database: {
      open: async () => {
        await callServer('database', 'open', []);
        return createProxy('connection', CONNECTION_FUNCTIONS);
      },
      setAside: (name) => callServer('database', 'setAside', [name]),
    },
    storage: {
      ...createProxy('storage', STORAGE_FUNCTIONS),
      writeNewFile: async (directoryLocation, name, chunks) => {
        const allChunks = [];
        for await (const chunk of chunks) {
          allChunks.push(chunk);
        }
        await callServer('storage', 'writeNewFile', [directoryLocation, name, allChunks]);
      },
      getUri: (location) => `${sessionUrl}/storage${encodePath(location)}`,
    },
    appFiles: {
      ...createProxy('appFiles', APP_FILE_FUNCTIONS),
      getUri: (relativePath) => `${sessionUrl}/files/${encodePath(relativePath)}`,
    },
    secureStore: createProxy('secureStore', KEY_VALUE_FUNCTIONS),
    settingsStore: createProxy('settingsStore', KEY_VALUE_FUNCTIONS),
    toggleDrive: () => callServer('drive', 'toggle', []),
  };
};
