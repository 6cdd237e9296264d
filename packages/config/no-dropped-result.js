/**
 * Reports a statement that makes a neverthrow `Result` and throws it away, which would hide a
 * refusal. The published rule also reports every Result that is passed on as an argument.
 */
export const noDroppedResult = {
  meta: {
    type: 'problem',
    schema: [],
    messages: {
      dropped: 'This Result is dropped. Handle it, or put `void` before it and say why.',
    },
  },
  create(context) {
    const { getTypeAtLocation } = context.sourceCode.parserServices;
    return {
      'ExpressionStatement > :matches(CallExpression, AwaitExpression, ChainExpression)'(node) {
        const type = getTypeAtLocation(node);
        const members = type.isUnion() ? type.types : [type];
        if (members.some(member => member.getProperty('isErr'))) {
          context.report({ node, messageId: 'dropped' });
        }
      },
    };
  },
};
