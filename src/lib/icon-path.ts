/** The SVG elements of a lucide icon, each as its tag name and attributes. */
type IconShapes = [tagName: string, attributes: Record<string, unknown>, ...unknown[]][];

function getRoundedRectPath(x: number, y: number, width: number, height: number, radius: number): string {
  const arc = `A${radius} ${radius} 0 0 1`;
  const right = x + width;
  const bottom = y + height;
  return [
    `M${x + radius} ${y}`,
    `H${right - radius}${arc} ${right} ${y + radius}`,
    `V${bottom - radius}${arc} ${right - radius} ${bottom}`,
    `H${x + radius}${arc} ${x} ${bottom - radius}`,
    `V${y + radius}${arc} ${x + radius} ${y}Z`,
  ].join("");
}

function getShapePath([tagName, attributes]: IconShapes[number]): string {
  // A path can start with a move that is relative to the origin.
  if (tagName === "path") return `M0 0${attributes.d}`;
  const [x, y, width, height, rx, cx, cy, r] = ["x", "y", "width", "height", "rx", "cx", "cy", "r"].map((name) =>
    Number(attributes[name] ?? 0),
  );
  if (tagName === "rect") return getRoundedRectPath(x, y, width, height, rx);
  if (tagName === "circle") return getRoundedRectPath(cx - r, cy - r, 2 * r, 2 * r, r);
  throw new Error(`getIconPath does not support tagName=${tagName}`);
}

/** Returns the data of one SVG path that draws all `shapes`. */
export function getIconPath(shapes: IconShapes): string {
  return shapes.map(getShapePath).join("");
}
