const TEXT_TYPES = ['Text', 'TextInput'];

function getText(node) {
  if (typeof node === 'string') return node;
  return node.props['aria-hidden'] ? '' : (node.children ?? []).map(getText).join('');
}

function listNodeProblems(node) {
  const { type, props, children } = node;
  const bareText =
    !TEXT_TYPES.includes(type) && children?.find((child) => typeof child === 'string');
  const isControl = Boolean(props.onClick) && !props['aria-hidden'];
  const name = props.accessibilityLabel ?? props['aria-label'] ?? (isControl && getText(node));
  return [
    bareText && `Text outside <Text>: ${bareText}`,
    isControl && !props.role && `Control without a role: ${name}`,
    (isControl || type === 'TextInput') && !name && `${type} without an accessible name`,
  ].filter(Boolean);
}

/** Lists what a phone would crash on, or a screen reader could not announce, in a rendered tree. */
export function listTreeProblems(nodes) {
  return [nodes ?? []]
    .flat()
    .filter((node) => typeof node !== 'string')
    .flatMap((node) => [...listNodeProblems(node), ...listTreeProblems(node.children)]);
}
