import type { Translation } from '../../translation';
import type { signIn as english } from '../en/signIn';

export const signIn: Translation<typeof english> = {
  appName: 'Showday',
  tagline: 'Je diensten, uren en bonnen',
  title: 'Inloggen',
  email: 'E-mail',
  password: 'Wachtwoord',
  showPassword: 'Wachtwoord tonen',
  hidePassword: 'Wachtwoord verbergen',
  submit: 'Inloggen',
  forgotPassword: 'Wachtwoord vergeten?',
  accountHint: 'Je beheerder maakt je account aan.',
  emailRequired: 'Vul je e-mailadres in.',
  emailInvalid: 'Dit lijkt geen e-mailadres.',
  passwordRequired: 'Vul je wachtwoord in.',
  failure: {
    wrongCredentials: 'Onjuiste inloggegevens',
    deactivated: 'Account gedeactiveerd',
    offline: 'Maak verbinding om in te loggen',
    tooManyAttempts: 'Te veel pogingen. Wacht een paar minuten of stel een nieuw wachtwoord in.',
    noAccess: 'Dit account heeft geen toegang tot Showday. Vraag het je beheerder.',
    unknown: 'Inloggen is niet gelukt. Probeer het opnieuw.',
  },
  notice: {
    deactivated: {
      title: 'Account gedeactiveerd',
      message: 'Je bent uitgelogd. Neem contact op met je beheerder als dit niet klopt.',
    },
    sessionEnded: {
      title: 'Je bent uitgelogd',
      message:
        'Log opnieuw in. Wijzigingen die nog niet zijn verstuurd, staan nog op deze telefoon.',
    },
  },
  reset: {
    title: 'Nieuw wachtwoord',
    message: 'We mailen je een link om een nieuw wachtwoord te kiezen.',
    submit: 'Link versturen',
    sentTitle: 'Kijk in je inbox',
    sentMessage: 'Als {{email}} een account heeft, is de link onderweg.',
    tooManyAttempts: 'Te veel verzoeken. Wacht een paar minuten en probeer het opnieuw.',
  },
};
