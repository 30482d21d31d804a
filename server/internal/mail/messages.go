package mail

import "siteskiff/server/api"

// messageFormat holds fmt formats. Both take the code, and body also takes its lifetime in minutes.
type messageFormat struct {
	subject string
	body    string
}

//exhaustive:enforce
var messageFormats = map[api.Language]messageFormat{
	api.LanguageEn: {
		subject: "%s is your Siteskiff sign-in code",
		body: "Enter this code in Siteskiff to sign in:\n\n%s\n\nIt works once and expires in %d minutes.\n" +
			"If you didn’t ask for it, you can ignore this email.\n",
	},
	api.LanguageFr: {
		subject: "%s est votre code de connexion Siteskiff",
		body: "Saisissez ce code dans Siteskiff pour vous connecter :\n\n%s\n\n" +
			"Il est à usage unique et expire dans %d minutes.\n" +
			"Si vous ne l’avez pas demandé, vous pouvez ignorer cet e-mail.\n",
	},
	api.LanguageEs: {
		subject: "%s es tu código de inicio de sesión de Siteskiff",
		body: "Introduce este código en Siteskiff para iniciar sesión:\n\n%s\n\n" +
			"Solo se puede usar una vez y caduca en %d minutos.\n" +
			"Si no lo has solicitado, puedes ignorar este correo.\n",
	},
	api.LanguageIt: {
		subject: "%s è il tuo codice di accesso a Siteskiff",
		body: "Inserisci questo codice in Siteskiff per accedere:\n\n%s\n\n" +
			"Può essere usato una sola volta e scade tra %d minuti.\n" +
			"Se non lo hai richiesto, puoi ignorare questa email.\n",
	},
	api.LanguagePt: {
		subject: "%s é o seu código de acesso ao Siteskiff",
		body: "Insira este código no Siteskiff para entrar:\n\n%s\n\n" +
			"Ele só pode ser usado uma vez e expira em %d minutos.\n" +
			"Se você não o solicitou, pode ignorar este e-mail.\n",
	},
	api.LanguageNl: {
		subject: "%s is je inlogcode voor Siteskiff",
		body: "Voer deze code in Siteskiff in om in te loggen:\n\n%s\n\n" +
			"De code werkt één keer en verloopt over %d minuten.\n" +
			"Heb je er niet om gevraagd? Dan kun je deze e-mail negeren.\n",
	},
	api.LanguageJa: {
		subject: "Siteskiff のサインインコード: %s",
		body: "Siteskiff で次のコードを入力してサインインしてください。\n\n%s\n\n" +
			"このコードは1回のみ使用でき、%d分後に無効になります。\n" +
			"お心当たりがない場合は、このメールを無視してください。\n",
	},
	api.LanguageZh: {
		subject: "你的 Siteskiff 登录验证码：%s",
		body: "请在 Siteskiff 中输入以下验证码以登录：\n\n%s\n\n" +
			"此验证码仅可使用一次，%d 分钟后失效。\n" +
			"如果这不是你本人的操作，请忽略此邮件。\n",
	},
}
