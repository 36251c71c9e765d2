// The Emotion Regulation questions of the daily quiz.
import type { QuizQuestion } from '@/types/quiz';

export const emotionQuestions: QuizQuestion[] = [
  {
    id: 'friend-buys-a-house',
    module: 'emotion',
    skillId: 'naming-emotions',
    scenario:
      'Still renting at 41, Martin hears that an old friend has bought a lovely house. He feels a sour pang and thinks, "Why can\'t I have that?" Which name fits best?',
    options: ['Disgust', 'Jealousy', 'Envy', 'Guilt'],
    correctIndex: 2,
    explanation:
      'Envy comes when someone else has what we want. Jealousy is often used for this in everyday speech, but in DBT it means fearing that something we already have will be taken. The right name points to the right skill.',
  },
  {
    id: 'forgotten-school-play',
    module: 'emotion',
    skillId: 'naming-emotions',
    scenario:
      'Keisha forgot her nephew\'s school play after promising to go. She keeps thinking, "I let him down," and wants to make it up to him. Which emotion does that urge point to?',
    options: ['Guilt', 'Fear', 'Sadness', 'Shame'],
    correctIndex: 0,
    explanation:
      'Guilt says that something we did went against our values, and it urges us to repair. Shame is about the risk of being rejected, and it urges us to hide. The urge is often the best clue to the name.',
  },
  {
    id: 'message-read-no-reply',
    module: 'emotion',
    skillId: 'check-the-facts',
    scenario:
      "Bilal's friend read his message six hours ago and has not replied. Bilal is sure that she is angry with him, and feels sick. How would he check the facts?",
    options: [
      'Sort what he actually knows from what he has told himself',
      'Reread their old chats for signs of what he did wrong',
      'Take the strength of his feeling as a clue',
      'Reassure himself that she is certainly just busy',
    ],
    correctIndex: 0,
    explanation:
      'All that Bilal knows is that a message has had no answer yet, and many stories could explain it. Deciding that she must be busy swaps one guess for another. Hunting for his mistake assumes that the first guess is true.',
  },
  {
    id: 'restructure-announced',
    module: 'emotion',
    skillId: 'check-the-facts',
    scenario:
      "Carol's employer announces that half of her team will lose their jobs. She checks the facts and finds that the risk to her is real. What follows from that?",
    options: [
      'She has missed something and should check again',
      "Her worry fits, so it's time to make a plan",
      'She needs to look for a more hopeful reading',
      'She should act opposite and carry on as usual',
    ],
    correctIndex: 1,
    explanation:
      'Checking the facts sometimes shows that an emotion is right. Then the next step is to work on the problem, perhaps with a budget or a fresh CV. The skill is about accuracy, not about talking yourself out of a feeling.',
  },
  {
    id: 'last-of-the-milk',
    module: 'emotion',
    skillId: 'check-the-facts',
    scenario:
      "Yusuf's flatmate has finished his milk without asking, for the first time. Yusuf, who slept badly, is so furious that he wants to move out. What is checking the facts likely to show?",
    options: [
      "Anger has no basis here, as he's just tired",
      'His feelings are valid, so his plan is too',
      'Some anger makes sense, but not this much',
      'Fury this strong points to a deeper betrayal',
    ],
    correctIndex: 2,
    explanation:
      "An emotion can fit the facts in kind and still be too large for them. Something of Yusuf's was taken, so annoyance fits, and a bad night has probably turned up the volume. That does not make it baseless.",
  },
  {
    id: 'wishing-anxiety-away',
    module: 'emotion',
    skillId: 'what-emotions-do',
    scenario:
      "Freya feels uneasy whenever she thinks about next month's exam, which she has not begun to revise for. She wishes that she could switch the feeling off. What might it be doing for her?",
    options: [
      'Showing her that she may be on the wrong course',
      'Very little, as painful feelings only cloud thinking',
      'Warning her that she is likely to fail on the day',
      'Prompting her to get ready for something she cares about',
    ],
    correctIndex: 3,
    explanation:
      "Emotions ready us to act, and tell us and others what we care about. Freya's unease is a push towards her books. It is a signal to look into, not a forecast of the result.",
  },
  {
    id: 'brave-face-after-a-loss',
    module: 'emotion',
    skillId: 'what-emotions-do',
    scenario:
      'Since his wife died, Harold has kept a bright face for everyone. He is hurt that his friends have stopped asking how he is. Which job of sadness would help with this?',
    options: [
      'Showing him how much she meant in his life',
      'Slowing him down so that he can rest and heal',
      'Telling other people that he needs them',
      'Giving him time to work out what comes next in life',
    ],
    correctIndex: 2,
    explanation:
      'One job of an emotion is to communicate, and people tend to go by what they see. Sadness does its other jobs in private, but it can only draw comfort when some of it shows. His friends may simply believe the bright face.',
  },
  {
    id: 'relief-after-a-funeral',
    module: 'emotion',
    skillId: 'emotion-myths',
    scenario:
      'After years of nursing her mother, Lindiwe feels relief at the funeral as well as sorrow. She thinks, "A good daughter would feel only grief." What would DBT say?',
    options: [
      'One event may bring several feelings, all of them real',
      'The relief is probably covering up her deeper grief',
      'Whichever is the stronger shows how she really feels',
      'With practice, she can choose more fitting feelings',
    ],
    correctIndex: 0,
    explanation:
      'Many of us believe that a loss should bring sorrow and nothing else, but that is a myth. Relief that a hard time is over can sit beside love and loss. It does not have to be explained away as a disguise for something else.',
  },
  {
    id: 'no-wave-in-the-street',
    module: 'emotion',
    skillId: 'mapping-an-emotion',
    scenario:
      'Pavel waves to a colleague across the street, and she walks on. He thinks, "She\'s snubbing me," his chest tightens, and he sulks all morning. On a map of this emotion, what is the prompting event?',
    options: [
      'He decided that it was a snub',
      'She chose to ignore him in public',
      'She kept going after he waved',
      'His chest went tight',
    ],
    correctIndex: 2,
    explanation:
      "The prompting event is what set the feeling off, told as bare fact. That she chose to ignore him is Pavel's interpretation, the next link in the chain, and often the easiest one to change.",
  },
  {
    id: 'tears-over-a-dropped-mug',
    module: 'emotion',
    skillId: 'mapping-an-emotion',
    scenario:
      'Aoife has a cold, missed lunch and was up half the night. When she drops a mug, she sobs for ten minutes. In mapping the emotion, where do the cold, the hunger and the bad night go?',
    options: [
      'Under the prompting event',
      'Under the after-effects',
      'Under what made her vulnerable',
      'Under how her body expressed it',
    ],
    correctIndex: 2,
    explanation:
      'Vulnerability factors are what came before and left you with less in reserve. The mug was the prompting event, and the rest explains why so small a thing hit so hard.',
  },
  {
    id: 'child-lost-in-the-market',
    module: 'emotion',
    skillId: 'primary-and-secondary-emotions',
    scenario:
      'Chidi loses sight of his six-year-old in a market, and his stomach drops. When he finds her a minute later, he hears himself shouting at her. What was most likely the primary emotion?',
    options: ['Anger', 'Fear', 'Guilt', 'Embarrassment'],
    correctIndex: 1,
    explanation:
      'The primary emotion is the first response to the event, here the fear of losing her. Anger came second and was louder. Saying "I was so frightened" tells her more than the shouting does.',
  },
  {
    id: 'ashamed-of-grieving-a-cat',
    module: 'emotion',
    skillId: 'primary-and-secondary-emotions',
    scenario:
      'Marta is sad that her old cat has died. Then she thinks, "A grown woman, crying over a pet," and feels ashamed too. How might she understand the shame?',
    options: [
      'As a direct response to the loss',
      'As a reaction to judging her own grief',
      'As a sign that her grief is out of proportion',
      'As the deeper feeling beneath the sadness',
    ],
    correctIndex: 1,
    explanation:
      "A secondary emotion is a feeling about a feeling, and it often grows from a judgement. Marta's sadness came first and fits her loss. Dropping the judgement leaves her with one pain to carry, not two.",
  },
  {
    id: 'lift-from-a-drinker',
    module: 'emotion',
    skillId: 'act-or-change',
    scenario:
      'A friend who has had several drinks offers Erin a lift home. She feels afraid and wants to refuse, but she has been working on facing her fears. What is the skilful choice?',
    options: [
      'Go along, and watch the road for him',
      'Calm herself first, then see how he drives',
      'Act opposite to the fear and get in',
      'Listen to the fear and book a taxi',
    ],
    correctIndex: 3,
    explanation:
      'When an emotion fits the facts and acting on it would help, act on it. This danger is real, so the fear is doing its job. Opposite action is for fears that are out of step with the risk.',
  },
  {
    id: 'credit-taken-in-a-meeting',
    module: 'emotion',
    skillId: 'act-or-change',
    scenario:
      "In front of a client, a colleague presents Wei's idea as his own. Her anger fits the facts, and her urge is to have it out with him on the spot. What should she ask herself next?",
    options: [
      '"Would doing that right now get me what I need?"',
      '"How do I show him just how strongly I feel?"',
      '"Do I really have any right to be angry about it?"',
      '"How can I stop feeling this as fast as possible?"',
    ],
    correctIndex: 0,
    explanation:
      'There are two questions: whether the emotion fits, and whether acting on it would be effective. Wei has answered the first and need not reopen it. A justified feeling may still be better voiced after the client has gone.',
  },
  {
    id: 'urge-to-check-a-phone',
    module: 'emotion',
    skillId: 'opposite-action',
    scenario:
      'Tom feels jealous whenever his husband gets a text, though he has checked the facts and found no cause. His urge is to look through the phone. What is the opposite action?',
    options: [
      'Asking openly to see it, so that nothing is secret',
      'Giving his husband privacy, even while the feeling lasts',
      'Looking one last time and then letting it rest',
      "Acting a little distant, as though he doesn't care",
    ],
    correctIndex: 1,
    explanation:
      'Jealousy urges us to watch and control, so the opposite is to stop checking and let go. Asking to see the phone is more honest than snooping, but it is still checking, and the relief soon wears off.',
  },
  {
    id: 'congratulations-through-gritted-teeth',
    module: 'emotion',
    skillId: 'opposite-action',
    scenario:
      'Envious of her cousin\'s success, Salma acts opposite by going to the celebration. She stands with her arms folded, thinking, "She doesn\'t deserve it." The envy does not shift. What is missing?',
    options: [
      'Waiting to feel glad before she tries it again',
      'Telling her cousin honestly how unfair it all feels',
      'Hiding the envy better, so that no one can see it',
      'Bringing her posture and her thoughts into line too',
    ],
    correctIndex: 3,
    explanation:
      'Opposite action is most likely to help when it is done all the way, with face, body and thoughts as well as deeds. Salma might unfold her arms and count what is good in her own life. Masking a feeling while feeding it inside changes little.',
  },
  {
    id: 'phone-calls-put-off',
    module: 'emotion',
    skillId: 'opposite-action-fear',
    scenario:
      'Ollie dreads phone calls, although nothing bad has come of one. He wants the fear to shrink. Which plan is most likely to do that?',
    options: [
      'Making a short call each day until it gets easier',
      'Getting one very hard call over with, then resting',
      'Using email and letting his confidence build',
      'Ringing only on days when he feels calm',
    ],
    correctIndex: 0,
    explanation:
      'Fear that does not fit the facts tends to ease when you approach the thing again and again and find that you can cope. Confidence usually follows the calls, so waiting for it keeps the fear in place. Once is seldom enough.',
  },
  {
    id: 'dad-asks-again',
    module: 'emotion',
    skillId: 'opposite-action-anger',
    scenario:
      "Raj's father, whose memory is failing, asks the same question for the fifth time. Raj knows that it is nobody's fault, but feels like snapping. What is opposite action here?",
    options: [
      'Holding it in, and ranting to a friend later on',
      'Unclenching, and picturing how it is for his dad',
      'Answering correctly, in a clipped and level voice',
      'Explaining honestly how irritating the repeats are',
    ],
    correctIndex: 1,
    explanation:
      'The opposite of attacking is to soften the body, try to understand and be a little kind, taking a short break if needed. A clipped answer or a saved-up rant keeps the anger running underneath.',
  },
  {
    id: 'referee-at-the-under-tens',
    module: 'emotion',
    skillId: 'opposite-action-anger',
    scenario:
      "Steph is watching her son's match when the volunteer referee makes an honest mistake. She is ready to march over, and too angry to be kind just yet. Which opposite action is within reach?",
    options: [
      'Going over the mistake with the other parents',
      'Staying put and giving him a long, silent stare',
      'Approaching him, since avoiding things is unhelpful',
      'Strolling to the far end and breathing slowly',
    ],
    correctIndex: 3,
    explanation:
      'Anger pushes us towards a fight, so quietly moving away counts as acting opposite. Approaching is the remedy for fear, not for anger. Glaring and grumbling are just smaller attacks.',
  },
  {
    id: 'curtains-closed-on-saturday',
    module: 'emotion',
    skillId: 'opposite-action-sadness',
    scenario:
      'Weeks after missing out on a university place, Noor is still spending her weekends in bed and turning down friends. Her mood keeps sinking. What would opposite action be?',
    options: [
      'Getting up to see someone for a walk, though she feels flat',
      'Telling her friends cheerfully that she is over it now',
      'Resting well and letting her motivation come back',
      'Writing in bed about everything that she has lost',
    ],
    correctIndex: 0,
    explanation:
      'Sadness urges us to withdraw, and when that has stopped helping, the opposite is to get active. Motivation often comes after the action, so waiting for it can take a long time. Noor need not pretend to be happy.',
  },
  {
    id: 'three-days-after-a-death',
    module: 'emotion',
    skillId: 'opposite-action-sadness',
    scenario:
      'Three days after his closest friend died, Emeka wants to cry and be with people who knew her. He wonders whether he ought to act opposite to the sadness. What fits best?',
    options: [
      'Keeping away from reminders for now',
      'Playing upbeat music to lift his mood',
      'Letting himself grieve and be comforted',
      'Filling his diary and staying active',
    ],
    correctIndex: 2,
    explanation:
      'This sadness fits a real loss, and what it asks for, tears and company, is likely to help. Getting active is for times when sadness does not fit the facts, or when following it is shrinking your life.',
  },
  {
    id: 'hiding-dyslexia',
    module: 'emotion',
    skillId: 'opposite-action-shame',
    scenario:
      "Gemma is ashamed of her dyslexia and hides it from her book group, who have been warm about other members' struggles. What would opposite action look like?",
    options: [
      'Telling them, with an apology for being a bother',
      'Forgiving herself for it in private',
      "Working harder so that it doesn't show",
      'Mentioning it plainly, with her head up',
    ],
    correctIndex: 3,
    explanation:
      'When people are unlikely to reject you, shame can ease as you come out of hiding and find that you still belong. An apology would tell Gemma, and the group, that she had done something wrong.',
  },
  {
    id: 'unsafe-to-tell-the-boss',
    module: 'emotion',
    skillId: 'opposite-action-shame',
    scenario:
      'Anton feels ashamed of being in therapy, though he knows there is nothing wrong with it. His boss has mocked and sidelined staff who spoke about their mental health. What is a skilful step?',
    options: [
      'Drop hints at work and see how his boss reacts',
      'Keep it from everyone until the shame has worn off',
      'Tell his boss, because shame feeds on secrecy',
      'Tell only a good friend, away from work',
    ],
    correctIndex: 3,
    explanation:
      'Anton has done nothing wrong, but the risk of rejection at work is real, so privacy there is wise. Acting opposite to shame belongs with people who are likely to accept you. Hiding from everyone would keep it alive.',
  },
  {
    id: 'late-for-nursery-pick-up',
    module: 'emotion',
    skillId: 'problem-solving',
    scenario:
      'Bus changes mean that Fatou keeps arriving late at nursery, and she is anxious every afternoon. She has checked the facts and set her goal: to be there by six. What is the next step?',
    options: [
      'Go with the first sensible fix that occurs to her',
      'Work on accepting the afternoon anxiety',
      'List lots of ideas before judging any of them',
      'Weigh up each idea carefully as it comes',
    ],
    correctIndex: 2,
    explanation:
      'After the problem and the goal comes brainstorming, where even unlikely ideas are welcome. Judging each one as it appears tends to dry up the flow. Choosing and trying one comes afterwards.',
  },
  {
    id: 'no-fun-until-its-done',
    module: 'emotion',
    skillId: 'pleasant-events',
    scenario:
      'Between work and caring for her husband, Brenda has stopped doing anything that she enjoys. She is holding out for a holiday next year. What would build positive emotion now?',
    options: [
      'A big day out, once she has caught up on all the chores',
      'Doing something nice whenever the mood takes her',
      'Getting ahead on the housework, for the relief of it',
      'One small treat a day, such as a crossword in the sun',
    ],
    correctIndex: 3,
    explanation:
      'Small, frequent pleasures add up, and they usually need planning. Saving them until the chores are done or the mood arrives tends to mean that they do not happen.',
  },
  {
    id: 'wanting-to-be-closer-to-family',
    module: 'emotion',
    skillId: 'values-to-action',
    scenario:
      'Diego realises that family closeness matters deeply to him, and sets a goal of knowing his sister better. They have hardly spoken this year. Which is the best next step?',
    options: [
      'Resolve to be a more caring brother',
      'Text her today to suggest a call',
      'Plan a month-long visit for some day',
      'Reflect on why they drifted',
    ],
    correctIndex: 1,
    explanation:
      'A value becomes real through a goal, and a goal through a step small enough to take now. Resolving to be caring only restates the value, and a grand plan is easy to put off.',
  },
  {
    id: 'whose-value-is-it',
    module: 'emotion',
    skillId: 'values-to-action',
    scenario:
      'Listing her values, Seo-yeon writes "a high-status career", but feels nothing as she reads it back. Which question would best show whether it is really hers?',
    options: [
      '"Have I put years into it already?"',
      '"Am I talented enough to succeed at this?"',
      '"Would I want this if nobody ever knew?"',
      '"Would the people I love be proud of it?"',
    ],
    correctIndex: 2,
    explanation:
      "A value is a direction that you would choose with no audience. Other people's pride, your talents and the years already spent all matter, but none of them shows what you care about.",
  },
  {
    id: 'waiting-for-the-picnic-to-end',
    module: 'emotion',
    skillId: 'noticing-positives',
    scenario:
      'At a happy picnic with friends, Jade keeps thinking, "This won\'t last, and Monday will be awful." How can she get more from the good moment?',
    options: [
      'Keep her hopes low so that the drop is much gentler',
      'Remind herself that she ought to feel grateful',
      'Bring herself gently back to it whenever her mind runs ahead',
      'Plan for Monday now, and get it off her mind',
    ],
    correctIndex: 2,
    explanation:
      'A good experience only nourishes us if we are there for it. The skill is to bring attention back each time that it leaves for worries about the ending. Telling herself to be grateful just adds a judgement.',
  },
  {
    id: 'learning-to-cook-at-sixty-eight',
    module: 'emotion',
    skillId: 'build-mastery',
    scenario:
      'Newly on his own at 68, Stan feels helpless in the kitchen. He can manage toast and tinned soup. Which task is most likely to build mastery?',
    options: [
      'A roast for eight, which would prove a lot',
      'Tinned soup, which he is sure to get right',
      'Cookery shows, which carry no risk of failing',
      'An omelette, which is a bit of a stretch',
    ],
    correctIndex: 3,
    explanation:
      'Mastery tends to grow from a task just beyond what you can already do. Something too easy brings no sense of achievement, and something far too hard is likely to confirm the helplessness.',
  },
  {
    id: 'questions-at-the-family-dinner',
    module: 'emotion',
    skillId: 'cope-ahead',
    scenario:
      "At the Diwali meal, Kavya's uncle is sure to ask why she has not found a job yet, and Kavya usually storms out. She has chosen what to say this time. What is the next step in coping ahead?",
    options: [
      'Imagine herself giving that reply while she still feels stung',
      "Imagine an evening when the subject doesn't come up",
      'Think through every other remark her uncle might make',
      'Write it down and put it out of her mind',
    ],
    correctIndex: 0,
    explanation:
      'Coping ahead means rehearsing the hard moment, feelings included, and seeing yourself respond skilfully. Picturing a smooth evening gives her no practice, and listing every possible jab is only worry.',
  },
  {
    id: 'rehearsing-or-worrying',
    module: 'emotion',
    skillId: 'cope-ahead',
    scenario:
      'Each night, Graham pictures his benefits assessment going wrong, stopping at the moment when his mind goes blank. He calls this coping ahead, but feels worse. What would make it the real skill?',
    options: [
      'Playing the scene on, through to how he recovers',
      'Making the worst moment more vivid each time',
      "Telling himself that his mind won't go blank",
      'Picturing an assessor who is kind and asks very little',
    ],
    correctIndex: 0,
    explanation:
      'Worry stops the film at its most frightening frame. Coping ahead carries on to what you will do, such as taking a breath and looking at your notes, and ends with a moment of relaxing. It does not rely on things going well.',
  },
  {
    id: 'snappy-by-mid-afternoon',
    module: 'emotion',
    skillId: 'please',
    scenario:
      "All week, Tess has had five hours' sleep and coffee in place of lunch. By three each day, small things have her close to tears. Where would DBT look first?",
    options: [
      'Whether this job suits her',
      'Regular meals and more rest',
      'The thoughts and beliefs behind her tears',
      'Opposite action each afternoon',
    ],
    correctIndex: 1,
    explanation:
      'PLEASE looks after the body, because a tired, hungry one makes every emotion louder. Examining thoughts may help later, but it is uphill work while the basics are missing.',
  },
  {
    id: 'toothache-and-temper',
    module: 'emotion',
    skillId: 'please',
    scenario:
      'Mohammed has put up with toothache for a month, and has been unusually short with his children. Which step comes from PLEASE?',
    options: [
      'Saying sorry and planning a family treat',
      'Radically accepting that he is in pain',
      'Having a nightcap to help him unwind',
      'Booking an appointment with the dentist',
    ],
    correctIndex: 3,
    explanation:
      "PLEASE begins with treating physical illness, since pain shortens anyone's fuse. Acceptance is no substitute for care that is available, and an apology, though kind, leaves the cause in place.",
  },
  {
    id: 'wide-awake-at-two',
    module: 'emotion',
    skillId: 'sleep-habits',
    scenario:
      'Agnes has been lying awake for well over half an hour, working out how little sleep she will get. This happens most nights. What is most likely to help over time?',
    options: [
      'Staying in bed and trying harder to drop off',
      'Reading in another room, in dim light, until drowsy',
      'Going to bed much earlier on the following night',
      'Having a lie-in to make up for the hours she has lost',
    ],
    correctIndex: 1,
    explanation:
      'Getting up for something quiet helps the bed to stay linked with sleep, not with struggle. Lie-ins and very early nights feel sensible, but they tend to unsettle the body clock and add more hours awake in bed.',
  },
  {
    id: 'same-dream-again',
    module: 'emotion',
    skillId: 'nightmare-rehearsal',
    scenario:
      "Joel keeps having the same nightmare about being chased through a maze. With his therapist's support, he tries nightmare rehearsal. What does he practise while awake?",
    options: [
      'A changed version, in which the path leads out to a picnic',
      'Working out what the chase and the maze might stand for',
      'Pushing the dream out of his mind as bedtime draws near',
      'The dream exactly as it is, until he knows every detail',
    ],
    correctIndex: 0,
    explanation:
      'In nightmare rehearsal you rewrite the dream so that it turns before the worst part, then go over the new version in your imagination. There is no need to relive the original or to decode it.',
  },
  {
    id: 'wave-in-the-empty-bedroom',
    module: 'emotion',
    skillId: 'current-emotion',
    scenario:
      "Passing her son's empty room after he has left for university, Paula is hit by sadness. She has time, and feels safe. How would she practise mindfulness of this emotion?",
    options: [
      'Ask herself what it says about her as a mother',
      'Notice where it sits in her body, staying with it as it shifts',
      'Sit and go through her memories of his childhood',
      'Remind herself that his leaving is a good thing',
    ],
    correctIndex: 1,
    explanation:
      'The skill is to feel an emotion as sensation, like a wave, without blocking it or building it up. Memories have their own value, but going through them moves her attention from the feeling to the story.',
  },
  {
    id: 'too-far-gone-for-the-worksheet',
    module: 'emotion',
    skillId: 'breakdown-point',
    scenario:
      'After a day of bad news, Reece tries to check the facts, but he is shaking and cannot take in the first question. What does he need right now?',
    options: [
      'A simple body skill, such as slow breathing',
      'More effort, taking one question at a time',
      "To understand why the skill isn't working",
      'A different worksheet, such as problem solving',
    ],
    correctIndex: 0,
    explanation:
      'Past a certain level of distress, nobody can use skills that need careful thought. That is the cue for crisis skills, and for reaching out if he feels unsafe. Trying harder will not help just now, and the facts can wait until he is steadier.',
  },
  {
    id: 'anger-that-gets-results',
    module: 'emotion',
    skillId: 'troubleshooting-emotions',
    scenario:
      'Val uses her skills correctly, sleeps well and still cannot shift her temper at home. She notices that the family only help with chores after she explodes. What may be getting in the way?',
    options: [
      "She doesn't truly want to get better",
      'She is simply an angry person by nature',
      'She needs more advanced skills',
      'The outbursts are being rewarded',
    ],
    correctIndex: 3,
    explanation:
      'When skills are not working, it is worth asking what the emotion achieves. Anger that gets the chores done will be hard to give up until Val has another way to get help. Habits form like this even when we badly want to change.',
  },
];
