export const apiUrl = location.origin;

export const controlsUrl = `http://${location.hostname}:${Number(location.port) + 1}`;
