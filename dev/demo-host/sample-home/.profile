export PATH="$HOME/.local/bin:$PATH"
export BASH_SILENCE_DEPRECATION_WARNING=1
unset HISTFILE
export LESSHISTFILE=-
PS1='\[\e[32m\]deploy@web1\[\e[0m\]:\[\e[34m\]\w\[\e[0m\]$ '
alias ls='ls --color=auto'
