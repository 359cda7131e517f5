const { GLYPHS } = require('./ionicons');

const NAMING_PLACES = [
  'JSXAttribute[name.name="icon"]',
  'JSXOpeningElement[name.name=/^Icon(Disc)?$/] > JSXAttribute[name.name="name"]',
  'ObjectExpression > Property[key.name=/^icon$|Icon$/]',
  'VariableDeclarator[id.name="ICONS"] > ObjectExpression > Property',
];

function create(context) {
  function check(node) {
    if (node?.type === 'JSXExpressionContainer') check(node.expression);
    if (node?.type === 'LogicalExpression') check(node.right);
    if (node?.type === 'ConditionalExpression')
      [node.consequent, node.alternate].forEach(check);
    if (node?.type === 'TemplateLiteral' || node?.operator === '+')
      context.report({
        node,
        message: 'Write the name out. The build ships only those it finds.',
      });
    if (typeof node?.value === 'string' && !Object.hasOwn(GLYPHS, node.value))
      context.report({ node, message: 'Ionicons has no icon of this name.' });
  }
  return { [NAMING_PLACES.join()]: ({ value }) => check(value) };
}

module.exports = { rules: { shipped: { create } } };
