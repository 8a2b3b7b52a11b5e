export function getElement<ElementType extends Element>(
  selector: string,
  elementClass: new () => ElementType,
  parent: ParentNode = document,
): ElementType {
  const element = parent.querySelector(selector);
  if (!(element instanceof elementClass)) {
    throw new Error(`selector ${selector} matches no ${elementClass.name}`);
  }
  return element;
}
