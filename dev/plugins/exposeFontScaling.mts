import { types, type PluginObj } from '@babel/core';

const FONT_SCALING_PROPS = ['allowFontScaling', 'maxFontSizeMultiplier'];

function toDataProperties(attribute: types.Node): types.ObjectProperty[] {
  if (
    types.isJSXAttribute(attribute) &&
    types.isJSXIdentifier(attribute.name) &&
    FONT_SCALING_PROPS.includes(attribute.name.name) &&
    types.isJSXExpressionContainer(attribute.value) &&
    types.isExpression(attribute.value.expression)
  ) {
    const key = types.identifier(attribute.name.name);
    return [
      types.objectProperty(key, types.cloneNode(attribute.value.expression)),
    ];
  }
  return [];
}

/**
 * react-native-web drops the font scaling props. This Babel plugin copies them to its
 * `dataSet` prop, so that dev/browser/textScale.ts can read them from the DOM.
 */
export function exposeFontScaling(): PluginObj {
  return {
    visitor: {
      JSXOpeningElement({ node }) {
        const properties = node.attributes.flatMap(toDataProperties);
        if (properties.length > 0) {
          const value = types.jsxExpressionContainer(
            types.objectExpression(properties),
          );
          node.attributes.push(
            types.jsxAttribute(types.jsxIdentifier('dataSet'), value),
          );
        }
      },
    },
  };
}
