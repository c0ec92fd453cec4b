export const pickemMessages = {
  prediction_changed: 'That question was just edited. Take another look.',
  prediction_not_editable: "That question already has answers or a result, so it can't be changed.",
};
