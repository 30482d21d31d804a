/* Stands in for the focus highlight that iOS and Android draw for a hardware keyboard. It is inset because cards clip. */
:is(button, [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]):focus-visible {
  outline: 2px solid rgb(var(--foreground));
  outline-offset: -2px;
}

[role="alertdialog"]:focus-visible {
  outline: none;
}
