export function getRelayPort(previewPort) {
  return Number(previewPort) + 300;
}
