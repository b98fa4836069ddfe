from dataclasses import dataclass

from pawcours.schemas.enums import Language


@dataclass(frozen=True)
class ResetTemplate:
    subject: str
    instruction: str
    validity: str
    disclaimer: str


RESET_TEMPLATES = {
    Language.ENGLISH: ResetTemplate(
        "Reset your Pawcours password",
        "Open this link to choose a new password for your Pawcours account:",
        "The link works once and is valid for {minutes} minutes.",
        "If you didn't ask for this, ignore this email. Your password stays the same.",
    ),
    Language.GERMAN: ResetTemplate(
        "Setze dein Pawcours-Passwort zurück",
        "Öffne diesen Link, um ein neues Passwort für dein Pawcours-Konto festzulegen:",
        "Der Link funktioniert einmal und ist {minutes} Minuten lang gültig.",
        "Falls du das nicht angefordert hast, ignoriere diese E-Mail. Dein Passwort bleibt gleich.",
    ),
    Language.FRENCH: ResetTemplate(
        "Réinitialisez votre mot de passe Pawcours",
        "Ouvrez ce lien pour choisir un nouveau mot de passe pour votre compte Pawcours\u00a0:",
        "Ce lien est à usage unique et reste valable {minutes} minutes.",
        "Si vous n'avez rien demandé, ignorez cet e-mail. Votre mot de passe reste inchangé.",
    ),
    Language.ITALIAN: ResetTemplate(
        "Reimposta la tua password di Pawcours",
        "Apri questo link per scegliere una nuova password per il tuo account Pawcours:",
        "Il link funziona una sola volta ed è valido per {minutes} minuti.",
        "Se non l'hai richiesto tu, ignora questa email. La tua password resta invariata.",
    ),
    Language.DANISH: ResetTemplate(
        "Nulstil din adgangskode til Pawcours",
        "Åbn dette link for at vælge en ny adgangskode til din Pawcours-konto:",
        "Linket kan bruges én gang og er gyldigt i {minutes} minutter.",
        "Hvis du ikke har bedt om det, kan du se bort fra denne mail. Din adgangskode er uændret.",
    ),
    Language.PORTUGUESE: ResetTemplate(
        "Redefina a sua senha do Pawcours",
        "Abra este link para escolher uma nova senha para a sua conta Pawcours:",
        "O link só pode ser usado uma vez e é válido durante {minutes} minutos.",
        "Se não fez este pedido, ignore este e-mail. A sua senha continua a mesma.",
    ),
    Language.SPANISH: ResetTemplate(
        "Restablece tu contraseña de Pawcours",
        "Abre este enlace para elegir una nueva contraseña para tu cuenta de Pawcours:",
        "El enlace solo funciona una vez y es válido durante {minutes} minutos.",
        "Si no lo has solicitado, ignora este correo. Tu contraseña no cambiará.",
    ),
    Language.DUTCH: ResetTemplate(
        "Stel je Pawcours-wachtwoord opnieuw in",
        "Open deze link om een nieuw wachtwoord voor je Pawcours-account te kiezen:",
        "De link werkt één keer en is {minutes} minuten geldig.",
        "Heb je dit niet aangevraagd? Negeer dan deze e-mail. Je wachtwoord blijft hetzelfde.",
    ),
}
