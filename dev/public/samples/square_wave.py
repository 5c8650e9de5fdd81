"""How far the partial Fourier sums of a square wave overshoot its height of 1."""

from math import pi, sin


def partial_sum(x: float, terms: int) -> float:
    return 4 / pi * sum(sin(n * x) / n for n in range(1, 2 * terms, 2))


def peak(terms: int) -> float:
    # The first maximum after the jump is the highest.
    return partial_sum(pi / (2 * terms), terms)


if __name__ == "__main__":
    for terms in (5, 50, 500):
        print(terms, peak(terms))
