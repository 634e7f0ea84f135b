import axe from "axe-core";

/** Returns axe's violations as "rule: element" strings. */
export async function listAccessibilityViolations(page) {
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate("axe.run()");
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html}`),
    );
}
