export const apiUrl = location.origin;

const portsAbove = count =>
  `http://${location.hostname}:${Number(location.port) + count}`;

export const controlsUrl = portsAbove(1);

export const bankUrl = portsAbove(2);
