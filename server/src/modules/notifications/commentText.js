/** Ends the body of a notification with the actor's comment or reason, if there is one. */
export function appendComment(text, comment) {
  return comment ? `${text} “${comment}”` : text;
}
