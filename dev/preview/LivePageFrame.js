export function LivePageFrame({ url }) {
  return <iframe title="Live page" src={url} style={{ flex: 1, border: 0 }} />;
}
