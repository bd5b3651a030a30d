from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_concurrently(functions):
    """Start the functions at the same moment, each in a thread, and return their results."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))
